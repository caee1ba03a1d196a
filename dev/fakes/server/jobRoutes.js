import {getDistanceKm, revealContact} from './privacy';
import {assertCondition, assertMediaExists, createPage, getRow} from './responses';
import {serializeFeedJob, serializeOwnJob, serializePro, serializeQuote} from './serializers';

const isInFeed = (job, user) =>
  job.status === 'open' &&
  user.pro.trades.includes(job.trade) &&
  getDistanceKm(job, user) <= user.pro.radiusKm;

const getOwnJob = ({database, user, pathId}) =>
  getRow(database.jobs, pathId, job => job.clientId === user.id);

const getFeedJob = ({database, user, pathId}) => {
  const hasQuote = database.quotes.some(quote => quote.jobId === pathId && quote.proId === user.id);
  return getRow(database.jobs, pathId, job => hasQuote || isInFeed(job, user));
};

export const jobRoutes = {
  'POST /jobs': ({database, user, body, idempotencyKey}) => {
    const existingJob = database.jobs.find(job => job.idempotencyKey === idempotencyKey);
    if (idempotencyKey && existingJob) {
      return {data: serializeOwnJob(database, existingJob)};
    }
    assertMediaExists(database, body);
    const job = database.insertJob({...body, clientId: user.id, idempotencyKey});
    return {status: 201, data: serializeOwnJob(database, job)};
  },

  'GET /jobs': ({database, user, query}) => {
    const jobs = database.jobs
      .filter(job => job.clientId === user.id)
      .map(job => serializeOwnJob(database, job));
    return {data: createPage(jobs, query.cursor)};
  },

  'GET /jobs/{id}': context => ({data: serializeOwnJob(context.database, getOwnJob(context))}),

  'PUT /jobs/{id}': context => {
    const {database, body} = context;
    const job = getOwnJob(context);
    assertCondition(database.listQuotes(job).length === 0, 409, 'job_has_quotes');
    Object.assign(job, body);
    return {data: serializeOwnJob(database, job)};
  },

  'GET /feed': ({database, user, query}) => {
    const jobs = database.jobs
      .filter(job => isInFeed(job, user))
      .map(job => serializeFeedJob(database, job, user));
    return {data: createPage(jobs, query.cursor)};
  },

  'GET /feed/{jobId}': context => ({
    data: serializeFeedJob(context.database, getFeedJob(context), context.user),
  }),

  'POST /jobs/{id}/quotes': context => {
    const {database, user, body} = context;
    const job = getFeedJob(context);
    assertCondition(job.status === 'open', 409, 'job_not_open');
    assertMediaExists(database, body);
    database.quotes = database.quotes.filter(row => row.jobId !== job.id || row.proId !== user.id);
    const quote = database.insertQuote({...body, jobId: job.id, proId: user.id});
    return {status: 201, data: serializeQuote(quote)};
  },

  'GET /jobs/{id}/quotes': context => {
    const {database} = context;
    const items = database.listQuotes(getOwnJob(context)).map(quote => ({
      ...serializeQuote(quote),
      pro: serializePro(getRow(database.users, quote.proId)),
    }));
    return {data: {items, nextCursor: null}};
  },

  'GET /quotes': ({database, user, query}) => {
    const quotes = database.quotes
      .filter(quote => quote.proId === user.id && quote.status === query.status)
      .map(quote => {
        const {id, trade, title, district, status} = getRow(database.jobs, quote.jobId);
        return {...serializeQuote(quote), job: {id, trade, title, district, status}};
      });
    return {data: createPage(quotes, query.cursor)};
  },

  'POST /jobs/{id}/hire': context => {
    const {database, body} = context;
    const job = getOwnJob(context);
    const isQuoteActive = database.listQuotes(job).some(quote => quote.id === body.quoteId);
    assertCondition(!job.hiredQuoteId, 409, 'job_already_hired');
    assertCondition(job.status === 'open', 409, 'job_not_open');
    assertCondition(isQuoteActive, 409, 'quote_unavailable');
    database.hireQuote(job, body.quoteId);
    return {data: serializeOwnJob(database, job)};
  },

  'GET /jobs/{id}/contact': ({database, user, pathId}) => {
    const job = getRow(database.jobs, pathId, row => ['hired', 'completed'].includes(row.status));
    const owner = getRow(database.users, job.clientId);
    const provider = getRow(database.users, getRow(database.quotes, job.hiredQuoteId).proId);
    const contact = revealContact({post: job, owner, provider, user});
    return {data: {...contact, jobId: job.id, requestId: null}};
  },

  'POST /reviews': ({database, user, body: {jobId, stars, comment = null}}) => {
    const job = getOwnJob({database, user, pathId: jobId});
    assertCondition(job.status === 'completed', 409, 'job_not_completed');
    assertCondition(!job.review, 409, 'job_already_reviewed');
    job.review = {stars, comment};
    const metadata = {id: database.createId(), createdAt: new Date().toISOString()};
    return {status: 201, data: {...job.review, ...metadata, clientName: user.displayName}};
  },
};
