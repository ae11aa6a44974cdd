package taxtable

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"log/slog"
	"strings"
	"sync"
	"sync/atomic"
	"time"

	"rendeu/server/internal/domain"
	"rendeu/server/internal/store"
)

const (
	cacheLifetime = 30 * time.Second
	reloadTimeout = time.Second
)

// Document is an encoded response body and its strong ETag.
type Document struct {
	Body []byte
	ETag string
}

// Snapshot holds the published tables at one moment.
type Snapshot struct {
	Latest    Document
	All       Document
	expiresAt time.Time
}

// Cache keeps the encoded tables in memory, and goes on serving them while MySQL is down.
type Cache struct {
	store       *store.Store
	logger      *slog.Logger
	now         domain.Clock
	snapshot    atomic.Pointer[Snapshot]
	reloadMutex sync.Mutex
}

// NewCache loads the tables, and fails if there are none.
func NewCache(ctx context.Context, database *store.Store, logger *slog.Logger, now domain.Clock) (*Cache, error) {
	cache := &Cache{store: database, logger: logger, now: now}
	snapshot, err := cache.loadSnapshot(ctx)
	if err != nil {
		return nil, err
	}
	cache.saveSnapshot(snapshot)
	return cache, nil
}

// GetSnapshot returns the tables. When the snapshot has expired, one caller reloads it while the
// others get the old one.
func (c *Cache) GetSnapshot(ctx context.Context) *Snapshot {
	current := c.snapshot.Load()
	if c.now().Before(current.expiresAt) || !c.reloadMutex.TryLock() {
		return current
	}
	defer c.reloadMutex.Unlock()

	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), reloadTimeout)
	defer cancel()
	snapshot, err := c.loadSnapshot(ctx)
	if err != nil {
		c.logger.WarnContext(ctx, "serving the cached tax tables", "error", err)
		snapshot = *c.snapshot.Load()
	}
	return c.saveSnapshot(snapshot)
}

func (c *Cache) saveSnapshot(snapshot Snapshot) *Snapshot {
	snapshot.expiresAt = c.now().Add(cacheLifetime)
	c.snapshot.Store(&snapshot)
	return &snapshot
}

func (c *Cache) loadSnapshot(ctx context.Context) (Snapshot, error) {
	tables, err := c.store.ListTaxTables(ctx)
	if err != nil {
		return Snapshot{}, fmt.Errorf("load tax tables: %w", err)
	}
	if len(tables) == 0 {
		return Snapshot{}, errors.New("the database has no tax table: run rendeu-server migrate")
	}
	documents := make([]string, len(tables))
	for index, table := range tables {
		documents[index] = table.Document
	}
	return Snapshot{
		Latest: newDocument(documents[len(documents)-1]),
		All:    newDocument("[" + strings.Join(documents, ",") + "]"),
	}, nil
}

func newDocument(text string) Document {
	body := []byte(text)
	digest := sha256.Sum256(body)
	return Document{Body: body, ETag: fmt.Sprintf(`"%x"`, digest[:12])}
}
