import { getNotificationRoute } from './notificationRouting';

const job = { jobId: 'job-1' };
const workshop = { workshopId: 'workshop-1' };
const application = { applicationId: 'application-1' };
const vehicle = { vehicleId: 'vehicle-1' };

test.each([
  ['offer_received', 'driver', job, ['Job', job]],
  ['offer_accepted', 'workshop_member', job, ['Job', job]],
  ['dispute_queued', 'reviewer', job, ['DisputeCase', job]],
  ['chat_message', 'driver', { ...job, ...workshop }, ['Chat', { ...job, ...workshop }]],
  ['vehicle_document_expiring', 'driver', vehicle, ['Vehicle', vehicle]],
  [
    'initial_application_submitted',
    'reviewer',
    { ...workshop, ...application },
    ['ApplicationCase', application],
  ],
  ['workshop_approval_expired', 'reviewer', workshop, ['WorkshopCase', workshop]],
  ['team_mechanic_approved', 'workshop_member', workshop, ['Team']],
  ['initial_application_rejected', 'workshop_member', application, ['ApplicationStatus']],
  ['unknown', 'driver', {}, null],
])('routes %s for a %s', (kind, role, ids, expectedRoute) => {
  expect(getNotificationRoute({ kind, ...ids }, role)).toEqual(expectedRoute);
});
