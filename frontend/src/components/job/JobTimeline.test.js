import { screen } from '@testing-library/react-native';
import { buildBookedJob } from '../../../test/builders/jobs';
import { renderScreen } from '../../../test/renderScreen';
import JobTimeline from './JobTimeline';

function renderTimeline(overrides) {
  return renderScreen(() => <JobTimeline job={buildBookedJob(overrides)} />);
}

test('lists the arrival as an upcoming step of an emergency', async () => {
  await renderTimeline();

  expect(screen.getByText('Arrived')).toBeOnTheScreen();
});

test('expects no drive for work in the shop', async () => {
  await renderTimeline({ type: 'service' });

  expect(screen.queryByText('On the way')).not.toBeOnTheScreen();
});

test('lists no upcoming steps after a cancellation', async () => {
  await renderTimeline({ status: 'cancelled' });

  expect(screen.queryByText('Marked done')).not.toBeOnTheScreen();
});

test('shows the date only on the first entry of each day', async () => {
  await renderTimeline({
    timeline: [
      { status: 'requested', at: '2024-03-05T17:42' },
      { status: 'booked', at: '2024-03-05T17:47' },
      { status: 'cancelled', at: '2024-03-06T08:00' },
    ],
  });

  const times = screen.getAllByText(/\d\d:\d\d/).map((element) => element.props.children);
  expect(times).toEqual(['5 Mar 2024 17:42', '17:47', '6 Mar 2024 08:00']);
});
