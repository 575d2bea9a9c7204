package devserver

import "context"

// RunDueJobs runs jobs in the calling goroutine until none is due, without the queue.
func (s *Server) RunDueJobs(ctx context.Context) error {
	for hasRunJob := true; hasRunJob; {
		hasRunJob = false
		for kind := range s.Service.GetJobConcurrency() {
			jobs, err := s.Store.ListDueJobs(ctx, kind, s.Clock.GetTime(), 1)
			if err == nil && len(jobs) > 0 {
				hasRunJob, err = true, s.Service.RunJob(ctx, jobs[0].ID)
			}
			if err != nil {
				return err
			}
		}
	}
	return nil
}
