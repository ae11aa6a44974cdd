package api

import (
	"context"
	"net/http"
	"strings"

	"rendeu/server/internal/oapi"
	"rendeu/server/internal/taxtable"
)

// GetLatestTaxTable handles GET /tax-tables/latest.
func (s *Server) GetLatestTaxTable(
	ctx context.Context, request oapi.GetLatestTaxTableRequestObject,
) (oapi.GetLatestTaxTableResponseObject, error) {
	return documentResponse{s.TaxTables.GetSnapshot(ctx).Latest, request.Params.IfNoneMatch}, nil
}

// ListTaxTables handles GET /tax-tables.
func (s *Server) ListTaxTables(
	ctx context.Context, request oapi.ListTaxTablesRequestObject,
) (oapi.ListTaxTablesResponseObject, error) {
	return documentResponse{s.TaxTables.GetSnapshot(ctx).All, request.Params.IfNoneMatch}, nil
}

// documentResponse sends cached bytes. The generated response types would encode them each time.
type documentResponse struct {
	document    taxtable.Document
	ifNoneMatch *string
}

func (r documentResponse) VisitListTaxTablesResponse(writer http.ResponseWriter) error {
	return r.VisitGetLatestTaxTableResponse(writer)
}

func (r documentResponse) VisitGetLatestTaxTableResponse(writer http.ResponseWriter) error {
	header := writer.Header()
	header.Set("Etag", r.document.ETag)
	// An ETag includes its quotes, so a substring match also covers lists and the W/ prefix.
	if r.ifNoneMatch != nil && (*r.ifNoneMatch == "*" || strings.Contains(*r.ifNoneMatch, r.document.ETag)) {
		writer.WriteHeader(http.StatusNotModified)
		return nil
	}
	header.Set("Content-Type", "application/json")
	_, err := writer.Write(r.document.Body)
	return err
}
