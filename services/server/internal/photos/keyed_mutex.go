package photos

import (
	"context"
	"sync"
)

// keyedMutex holds one lock per key, within this process. The zero value is ready to use.
type keyedMutex[Key comparable] struct {
	// releasedByKey maps each locked key to a channel that is closed on unlock.
	releasedByKey sync.Map
}

// lock waits until key is free or ctx ends. Any goroutine may call unlock.
func (m *keyedMutex[Key]) lock(ctx context.Context, key Key) (unlock func(), err error) {
	released := make(chan struct{})
	for {
		holderReleased, isLocked := m.releasedByKey.LoadOrStore(key, released)
		if !isLocked {
			return func() {
				m.releasedByKey.Delete(key)
				close(released)
			}, nil
		}
		select {
		case <-holderReleased.(chan struct{}):
		case <-ctx.Done():
			return nil, ctx.Err()
		}
	}
}
