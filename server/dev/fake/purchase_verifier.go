package fake

import (
	"context"
	"encoding/json"
	"time"

	"rendeu/server/internal/domain"
	"rendeu/server/internal/oapi"
)

const (
	minExpiryYear = 1970
	maxExpiryYear = 2999
)

// PurchaseVerifier accepts receipts of the form {"productId": "...", "expiresAt": instant or null}.
type PurchaseVerifier struct{}

// VerifyPurchase implements account.PurchaseVerifier.
func (PurchaseVerifier) VerifyPurchase(_ context.Context, _, productID, receipt string) (domain.Entitlement, error) {
	var purchase struct {
		ProductID string     `json:"productId"`
		ExpiresAt *time.Time `json:"expiresAt"`
	}
	if json.Unmarshal([]byte(receipt), &purchase) != nil || purchase.ProductID != productID {
		return domain.Entitlement{}, domain.ErrInvalidReceipt
	}
	if expiry := purchase.ExpiresAt; expiry != nil && (expiry.Year() < minExpiryYear || expiry.Year() > maxExpiryYear) {
		return domain.Entitlement{}, domain.ErrInvalidReceipt
	}
	entitlement := domain.Entitlement{Plan: domain.PlanPro, ExpiresAt: purchase.ExpiresAt}
	if productID == string(oapi.ProductIDMaxLifetime) {
		entitlement.Plan = domain.PlanMax
	}
	return entitlement, nil
}
