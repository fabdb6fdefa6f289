/** What `promise` gives, once `ms` have passed too. A failure comes at once. */
export async function noSoonerThan(ms, promise) {
  const [result] = await Promise.all([promise, new Promise((resolve) => setTimeout(resolve, ms))]);
  return result;
}
