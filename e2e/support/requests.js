export async function getNewestJob(driver) {
  const { items } = await driver.api.get('/jobs');
  return driver.api.get(`/jobs/${items[0].id}`);
}
