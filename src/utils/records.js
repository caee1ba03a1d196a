/** Returns the record with the latest `createdAt`, or undefined if `records` is empty. */
export const findLatestRecord = records => {
  const [latestRecord] = [...records].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  return latestRecord;
};
