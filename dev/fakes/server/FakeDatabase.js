import dayjs from 'dayjs';

const JOB_LIFETIME_DAYS = 14;
const REQUEST_LIFETIME_DAYS = 7;

/** The in-memory server's rows. They are plain objects, which a test may change directly. */
export class FakeDatabase {
  market = {
    country: 'AE',
    currency: 'AED',
    currencyDecimals: 2,
    timeZone: 'Asia/Dubai',
    utcOffsetMinutes: 240,
    mapLat: 25.2048,
    mapLng: 55.2708,
  };
  users = [];
  jobs = [];
  quotes = [];
  materialRequests = [];
  replies = [];
  mediaKeys = new Set();
  usersByToken = new Map();
  #idCount = 0;

  /** Returns sequential UUIDs, so that every run has the same ids. */
  createId() {
    this.#idCount += 1;
    return `00000000-0000-4000-8000-${String(this.#idCount).padStart(12, '0')}`;
  }

  insertUser(fields) {
    return this.#insertRow(this.users, {
      role: null,
      displayName: null,
      language: 'en',
      baseLat: null,
      baseLng: null,
      notifyNewWork: true,
      notifyNewPrices: true,
      notifyStatusChanges: true,
      pro: null,
      shop: null,
      pushToken: null,
      unreadNotificationCount: 0,
      ...fields,
    });
  }

  insertJob(fields) {
    return this.#insertRow(this.jobs, {
      ...this.#getPostDefaults(JOB_LIFETIME_DAYS),
      description: '',
      voiceKey: null,
      budgetMin: null,
      budgetMax: null,
      hiredQuoteId: null,
      review: null,
      ...fields,
    });
  }

  insertQuote(fields) {
    return this.#insertRow(this.quotes, {
      ...this.#getOfferDefaults(),
      visitDate: null,
      includesMaterials: null,
      voiceKey: null,
      ...fields,
    });
  }

  insertMaterialRequest(fields) {
    return this.#insertRow(this.materialRequests, {
      ...this.#getPostDefaults(REQUEST_LIFETIME_DAYS),
      acceptedReplyId: null,
      ...fields,
    });
  }

  insertReply(fields) {
    return this.#insertRow(this.replies, {...this.#getOfferDefaults(), ...fields});
  }

  listQuotes(job) {
    return this.quotes.filter(quote => quote.jobId === job.id && quote.status !== 'withdrawn');
  }

  listReplies(request) {
    return this.replies.filter(
      reply => reply.requestId === request.id && reply.status !== 'withdrawn',
    );
  }

  hireQuote(job, quoteId) {
    for (const quote of this.listQuotes(job)) {
      quote.status = quote.id === quoteId ? 'hired' : 'declined';
    }
    Object.assign(job, {status: 'hired', hiredQuoteId: quoteId});
  }

  acceptReply(request, replyId) {
    for (const reply of this.listReplies(request)) {
      reply.status = reply.id === replyId ? 'accepted' : 'declined';
    }
    Object.assign(request, {status: 'accepted', acceptedReplyId: replyId});
  }

  #getPostDefaults(lifetimeDays) {
    const expiresAt = dayjs().add(lifetimeDays, 'day').toISOString();
    return {status: 'open', currency: this.market.currency, photoKeys: [], idempotencyKey: null, expiresAt};
  }

  #getOfferDefaults() {
    return {status: 'sent', currency: this.market.currency, note: null};
  }

  #insertRow(table, fields) {
    const row = {id: this.createId(), createdAt: dayjs().toISOString(), ...fields};
    table.push(row);
    return row;
  }
}
