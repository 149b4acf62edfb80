package app

import (
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/robfig/cron/v3"

	"duvak/server/internal/api"
	"duvak/server/internal/auth"
	"duvak/server/internal/config"
	"duvak/server/internal/deliverylinks"
	"duvak/server/internal/mediacleanup"
	"duvak/server/internal/shop"
)

const maxJobWorkerCount = 10

// scheduledJobs lists the periodic jobs. Schedules are cron expressions in STUDIO_TIME_ZONE.
var scheduledJobs = []struct {
	schedule string
	args     river.JobArgs
}{
	{"15 4 * * *", auth.CleanupArgs{}},
	{"0 0 * * *", deliverylinks.ExpiryArgs{}},
	{"30 4 * * *", shop.ImageCleanupArgs{}},
}

func newJobRunner(studio config.Studio, deps Dependencies, services *api.Server, mediaCleanup *mediacleanup.Service) (*river.Client[pgx.Tx], error) {
	workers := river.NewWorkers()
	river.AddWorker(workers, river.WorkFunc(services.Auth.RunCleanupJob))
	river.AddWorker(workers, river.WorkFunc(services.DeliveryLinks.RunExpiryJob))
	river.AddWorker(workers, river.WorkFunc(services.Notifications.RunPushJob))
	river.AddWorker(workers, river.WorkFunc(services.Shop.RunImageCleanupJob))
	river.AddWorker(workers, river.WorkFunc(mediaCleanup.RunDeletionJob))

	periodicJobs := make([]*river.PeriodicJob, len(scheduledJobs))
	for index, job := range scheduledJobs {
		schedule, err := cron.ParseStandard("CRON_TZ=" + studio.TimeZone.String() + " " + job.schedule)
		if err != nil {
			return nil, fmt.Errorf("parse schedule: job_kind=%s: %w", job.args.Kind(), err)
		}
		getArgs := func() (river.JobArgs, *river.InsertOpts) { return job.args, nil }
		// RunOnStart covers a run that was due while no instance was running.
		periodicJobs[index] = river.NewPeriodicJob(schedule, getArgs, &river.PeriodicJobOpts{RunOnStart: true})
	}

	client, err := river.NewClient(riverpgxv5.New(deps.Store.Pool), &river.Config{
		Logger:       deps.Logger,
		Queues:       map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: maxJobWorkerCount}},
		Workers:      workers,
		PeriodicJobs: periodicJobs,
	})
	if err != nil {
		return nil, fmt.Errorf("create job runner: %w", err)
	}
	return client, nil
}
