// Package jobs holds the periodic work of the server. Every instance schedules every job, so each
// one is idempotent and safe to interrupt.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"time"

	"twofoil/server/internal/mail"
	"twofoil/server/internal/media"
	"twofoil/server/internal/store"
)

// ObjectDeletionMinAge outlasts an upload's URL and a slow PUT that began just before it expired,
// either of which could otherwise recreate a deleted object.
const ObjectDeletionMinAge = media.UploadURLLifetime + time.Hour

// The asynq task types.
const (
	SendDigests           = "send_digests"
	DeleteExpiredRecords  = "delete_expired_records"
	PurgeDissolvedCouples = "purge_dissolved_couples"
	DeleteObjects         = "delete_objects"
)

// Job is one periodic task.
type Job struct {
	Interval time.Duration
	Run      func(context.Context) error
}

// ListJobs returns the jobs by task type.
func ListJobs(dataStore *store.Store, storage *media.Storage, mailSender mail.Sender) map[string]Job {
	return map[string]Job{
		SendDigests: {Interval: time.Minute, Run: func(ctx context.Context) error {
			return sendDigests(ctx, dataStore, mailSender)
		}},
		DeleteExpiredRecords:  {Interval: 5 * time.Minute, Run: dataStore.DeleteExpiredRecords},
		PurgeDissolvedCouples: {Interval: 5 * time.Minute, Run: dataStore.PurgeDissolvedCouples},
		DeleteObjects: {Interval: time.Minute, Run: func(ctx context.Context) error {
			return dataStore.DrainObjectDeletions(ctx, ObjectDeletionMinAge, storage.DeleteObjects)
		}},
	}
}

func sendDigests(ctx context.Context, dataStore *store.Store, mailSender mail.Sender) error {
	recipients, err := dataStore.ListDigestRecipients(ctx)
	if err != nil {
		return err
	}
	var failures []error
	for _, recipient := range recipients {
		if ctx.Err() != nil {
			return errors.Join(append(failures, ctx.Err())...)
		}
		err := dataStore.DeliverDigest(ctx, recipient, func(digest store.Digest) error {
			return sendDigest(ctx, mailSender, digest)
		})
		if err != nil {
			failures = append(failures, fmt.Errorf("send digest to user %s: %w", recipient.ID, err))
		}
	}
	return errors.Join(failures...)
}

func sendDigest(ctx context.Context, mailSender mail.Sender, digest store.Digest) error {
	message, err := mail.ComposeDigest(digest)
	if err != nil {
		return err
	}
	// A rejected address would be rejected again on every run, so that digest counts as delivered.
	if err := mailSender.Send(ctx, message); !errors.Is(err, mail.ErrRecipientRejected) {
		return err
	}
	return nil
}
