/** An error raised in the app. Like an API error, it has a `code` that `formatError` translates. */
export class AppError extends Error {
  constructor(code, options) {
    super(`Operation failed with code '${code}'`, options);
    this.code = code;
  }
}

/** Resolves like `promise`, and replaces its rejection with an `AppError` of `code`. */
export const assignErrorCode = (promise, code) =>
  promise.catch(cause => {
    throw new AppError(code, {cause});
  });
