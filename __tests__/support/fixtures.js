/** Each `create` function inserts a row into the current test's server and returns it. */
import {server} from './server';

export const ADDRESS = {
  exactLat: 25.11243,
  exactLng: 55.19861,
  addressText: 'Villa 12, Street 4',
  district: 'Al Barsha',
};

export const JOB_INPUT = {...ADDRESS, trade: 'plumbing', title: 'Leaking sink', urgency: 'normal'};

export const REQUEST_INPUT = {
  ...ADDRESS,
  items: [{name: 'Cement', qty: 50, unit: 'bag'}],
  neededBy: '2027-03-12',
};

export const createUser = fields => {
  const phone = `+9715000000${String(server.database.users.length + 1).padStart(2, '0')}`;
  return server.database.insertUser({phone, ...fields});
};

const BASE_LOCATION = {baseLat: 25.14, baseLng: 55.22};

export const createClient = fields =>
  createUser({...BASE_LOCATION, role: 'client', displayName: 'Mariam Saeed', ...fields});

export const createPro = ({displayName = 'Imran Khan', ...profileFields} = {}) =>
  createUser({
    ...BASE_LOCATION,
    role: 'pro',
    displayName,
    pro: {
      kind: 'technician',
      trades: ['plumbing'],
      radiusKm: 10,
      licenceNo: 'DED-1001',
      licencePhotoKey: `${server.database.createId()}.jpg`,
      verified: true,
      ratingAvg: 4.5,
      ratingCount: 8,
      jobsDone: 10,
      ...profileFields,
    },
  });

export const createShop = profileFields =>
  createUser({
    ...BASE_LOCATION,
    role: 'shop',
    displayName: 'Yusuf Ali',
    shop: {shopName: 'Gulf Cement', categories: ['cement_blocks'], radiusKm: 10, ...profileFields},
  });

export const createJob = (client = createClient(), fields = {}) =>
  server.database.insertJob({...JOB_INPUT, clientId: client.id, ...fields});

export const createQuote = (job, pro = createPro(), fields = {}) =>
  server.database.insertQuote({jobId: job.id, proId: pro.id, price: 250, days: 1, ...fields});

export const createHiredJob = ({client, pro} = {}) => {
  const job = createJob(client);
  server.database.hireQuote(job, createQuote(job, pro).id);
  return job;
};

export const createRequest = (requester = createClient(), fields = {}) =>
  server.database.insertMaterialRequest({...REQUEST_INPUT, requesterId: requester.id, ...fields});

export const createReply = (request, shop = createShop(), fields = {}) =>
  server.database.insertReply({
    requestId: request.id,
    shopId: shop.id,
    totalPrice: 900,
    deliveryHours: 24,
    ...fields,
  });

export const createMediaKey = extension => {
  const mediaKey = `${server.database.createId()}.${extension}`;
  server.database.mediaKeys.add(mediaKey);
  return mediaKey;
};

export const createRows = (rowCount, createRow) =>
  Array.from({length: rowCount}, () => createRow());
