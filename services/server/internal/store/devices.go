package store

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// Device is where and how one session receives pushes.
type Device struct {
	SessionID       uuid.UUID
	Token           string
	Platform        string
	Language        string
	IsNotifyEnabled bool
}

// selectPushDevices selects the devices that accept pushes at the time $1.
const selectPushDevices = `
	SELECT session_id, token, platform, language, is_notify_enabled
	FROM devices JOIN sessions ON sessions.id = devices.session_id
	WHERE is_notify_enabled AND expires_at > $1`

// SaveDevice replaces the device of a session, and takes its token from any other session.
func (tx *Tx) SaveDevice(ctx context.Context, device Device) error {
	err := execOnRow(ctx, tx.db, `SELECT FROM sessions WHERE id = $1 FOR NO KEY UPDATE`, device.SessionID)
	if err != nil {
		return wrapError(err, "lock session: session_id=%s", device.SessionID)
	}
	if err := tx.DeleteDevice(ctx, device.SessionID); err != nil {
		return err
	}
	_, err = tx.db.Exec(ctx, `
		INSERT INTO devices (session_id, token, platform, language, is_notify_enabled)
		VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (token) DO UPDATE
		SET session_id = $1, platform = $3, language = $4, is_notify_enabled = $5`,
		device.SessionID, device.Token, device.Platform, device.Language, device.IsNotifyEnabled)
	return wrapError(err, "save device: session_id=%s", device.SessionID)
}

// ListPushDevices returns the devices of an account that accept pushes at now.
func (q Queries) ListPushDevices(ctx context.Context, accountID uuid.UUID, now time.Time) ([]Device, error) {
	devices, err := queryRows[Device](ctx, q.db, selectPushDevices+` AND account_id = $2`, now, accountID)
	return devices, wrapError(err, "list devices: account_id=%s", accountID)
}

// GetPushDevice returns the device of a session if it accepts pushes at now.
func (q Queries) GetPushDevice(ctx context.Context, sessionID uuid.UUID, now time.Time) (Device, error) {
	device, err := queryRow[Device](ctx, q.db, selectPushDevices+` AND session_id = $2`, now, sessionID)
	return device, wrapError(err, "get device: session_id=%s", sessionID)
}

// DeleteDevice deletes the device of a session, if it has one.
func (q Queries) DeleteDevice(ctx context.Context, sessionID uuid.UUID) error {
	_, err := q.db.Exec(ctx, `DELETE FROM devices WHERE session_id = $1`, sessionID)
	return wrapError(err, "delete device: session_id=%s", sessionID)
}

// DeleteDeviceByToken deletes the device that has token, if there is one.
func (q Queries) DeleteDeviceByToken(ctx context.Context, token string) error {
	_, err := q.db.Exec(ctx, `DELETE FROM devices WHERE token = $1`, token)
	return wrapError(err, "delete device by token")
}
