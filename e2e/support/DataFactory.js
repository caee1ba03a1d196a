import dayjs from 'dayjs';
import {createUniquePhone, createUniquePosition} from './uniqueValues';

const KM_PER_LATITUDE_DEGREE = 111.195;

/**
 * Creates one test's records through the API. They are all located around `origin`, so no feed or
 * inbox shows the records of another test. A user's `distanceKm` is measured from `origin`.
 */
export class DataFactory {
  origin = createUniquePosition();

  #api;

  constructor(api) {
    this.#api = api;
  }

  async createClient({displayName = 'Mariam Hassan', distanceKm = 0} = {}) {
    const session = await this.#api.signIn(createUniquePhone());
    return this.#saveProfile(session, {role: 'client', displayName}, distanceKm);
  }

  async createPro({displayName = 'Imran Khalid', distanceKm = 4, ...overrides} = {}) {
    const session = await this.#api.signIn(createUniquePhone());
    const pro = {
      kind: 'technician',
      trades: ['plumbing'],
      radiusKm: 10,
      licenceNo: 'DED-482913',
      licencePhotoKey: await this.#api.uploadMedia(session, 'licence.jpg'),
      ...overrides,
    };
    return this.#saveProfile(session, {role: 'pro', displayName, pro}, distanceKm);
  }

  async createShop({displayName = 'Omar Nasser', distanceKm = 3, ...overrides} = {}) {
    const session = await this.#api.signIn(createUniquePhone());
    const shop = {
      shopName: 'Al Quoz Building Supplies',
      categories: ['cement_blocks'],
      radiusKm: 10,
      ...overrides,
    };
    return this.#saveProfile(session, {role: 'shop', displayName, shop}, distanceKm);
  }

  async createWorkPhoto(pro) {
    const data = {mediaKey: await this.#api.uploadMedia(pro, 'shower-fitted.jpg')};
    return this.#api.fetchJson('POST', '/me/work-photos', {user: pro, data});
  }

  createJob(client, overrides) {
    const data = {
      trade: 'plumbing',
      title: 'Kitchen sink is leaking',
      description: 'Water drips from the pipe under the sink.',
      budgetMin: 200,
      budgetMax: 400,
      urgency: 'normal',
      ...this.#getAddress(),
      ...overrides,
    };
    return this.#api.fetchJson('POST', '/jobs', {user: client, data});
  }

  createQuote(pro, job, overrides) {
    const data = {price: 250, days: 1, ...overrides};
    return this.#api.fetchJson('POST', `/jobs/${job.id}/quotes`, {user: pro, data});
  }

  hireQuote(client, quote) {
    const data = {quoteId: quote.id};
    return this.#api.fetchJson('POST', `/jobs/${quote.jobId}/hire`, {user: client, data});
  }

  cancelJob(client, job) {
    return this.#api.fetchJson('POST', `/jobs/${job.id}/cancel`, {user: client});
  }

  /** Creates a client's job with one pro's quote. */
  async createQuotedJob() {
    const client = await this.createClient();
    const pro = await this.createPro();
    const job = await this.createJob(client);
    return {client, pro, job, quote: await this.createQuote(pro, job)};
  }

  async createHiredJob() {
    const records = await this.createQuotedJob();
    await this.hireQuote(records.client, records.quote);
    return records;
  }

  createMaterialRequest(requester, overrides) {
    const data = {
      items: [{name: 'Cement', qty: 50, unit: 'bag'}],
      neededBy: dayjs().add(3, 'day').format('YYYY-MM-DD'),
      ...this.#getAddress(),
      ...overrides,
    };
    return this.#api.fetchJson('POST', '/requests', {user: requester, data});
  }

  createReply(shop, request, overrides) {
    const data = {totalPrice: 900, deliveryHours: 24, ...overrides};
    return this.#api.fetchJson('POST', `/requests/${request.id}/replies`, {user: shop, data});
  }

  #getAddress() {
    return {
      exactLat: this.origin.lat,
      exactLng: this.origin.lng,
      addressText: 'Villa 14, Street 23B',
      district: 'Al Barsha',
    };
  }

  /** Resolves with the account and its session's `token`. */
  async #saveProfile(session, profile, distanceKm) {
    const data = {
      ...profile,
      baseLat: this.origin.lat + distanceKm / KM_PER_LATITUDE_DEGREE,
      baseLng: this.origin.lng,
    };
    const account = await this.#api.fetchJson('PUT', '/me/profile', {user: session, data});
    return {...account, token: session.token};
  }
}
