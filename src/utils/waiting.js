export const delay = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));

/** What `promise` gives, or null once `milliseconds` have passed. */
export function withDeadline(promise, milliseconds) {
  let timer;
  const deadline = new Promise((resolve) => {
    timer = setTimeout(() => resolve(null), milliseconds);
  });
  return Promise.race([promise, deadline]).finally(() => clearTimeout(timer));
}
