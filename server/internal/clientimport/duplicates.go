package clientimport

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/database/store"
)

// clientKey identifies a person. The phone alone does not, because a family can share one.
type clientKey struct{ lowercaseName, phone string }

func newClientKey(name string, phone *string) clientKey {
	return clientKey{strings.ToLower(name), lo.FromPtr(phone)}
}

// selectNewClients returns the valid rows that match neither a stored client nor an earlier row.
func selectNewClients(ctx context.Context, queries *store.Queries, businessID uuid.UUID, rows []Row) ([]api.ImportedClient, api.ImportResult, error) {
	storedClients, err := queries.ListAllClients(ctx, businessID)
	if err != nil {
		return nil, api.ImportResult{}, fmt.Errorf("list clients: %w", err)
	}
	isKnown := lo.SliceToMap(storedClients, func(client store.Client) (clientKey, bool) { return newClientKey(client.Name, client.Phone), true })

	newClients, skippedRows := []api.ImportedClient{}, []api.SkippedRow{}
	for _, row := range rows {
		key := newClientKey(row.Client.Name, row.Client.Phone)
		if row.SkipReason == "" && isKnown[key] {
			row.SkipReason = api.ImportSkipReasonAlreadyExists
		}
		if row.SkipReason != "" {
			skippedRows = append(skippedRows, api.SkippedRow{RowNumber: row.Number, Name: row.Client.Name, Reason: row.SkipReason, Value: row.RejectedValue})
			continue
		}
		isKnown[key] = true
		newClients = append(newClients, row.Client)
	}
	return newClients, api.ImportResult{AddedCount: len(newClients), SkippedRows: skippedRows}, nil
}
