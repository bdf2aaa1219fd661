import accounts from './accounts.json';
import applications from './applications.json';
import chat from './chat.json';
import common from './common.json';
import disputes from './disputes.json';
import driverJobs from './driverJobs.json';
import home from './home.json';
import jobs from './jobs.json';
import media from './media.json';
import notifications from './notifications.json';
import payouts from './payouts.json';
import privacy from './privacy.json';
import records from './records.json';
import requests from './requests.json';
import reviewer from './reviewer.json';
import reviews from './reviews.json';
import vehicles from './vehicles.json';
import workshopJobs from './workshopJobs.json';
import workshops from './workshops.json';

export default [
  common,
  accounts,
  applications,
  chat,
  disputes,
  driverJobs,
  home,
  jobs,
  media,
  notifications,
  payouts,
  privacy,
  records,
  requests,
  reviewer,
  reviews,
  vehicles,
  workshopJobs,
  workshops,
];
