import DisputeProgress from './DisputeProgress';

/** The job's dispute for its driver and its workshop. It renders nothing without one. */
export default function JobDisputeSection({ job }) {
  return job.disputedAt ? <DisputeProgress jobId={job.id} /> : null;
}
