package api

import (
	"context"

	"rendeu/server/internal/domain"
	"rendeu/server/internal/oapi"
)

// GetAccount handles GET /account.
func (s *Server) GetAccount(ctx context.Context, _ oapi.GetAccountRequestObject) (oapi.GetAccountResponseObject, error) {
	session, err := s.issueSession(getSessionAccount(ctx))
	return oapi.GetAccount200JSONResponse{SessionJSONResponse: session}, err
}

// DeleteAccount handles DELETE /account.
func (s *Server) DeleteAccount(
	ctx context.Context, _ oapi.DeleteAccountRequestObject,
) (oapi.DeleteAccountResponseObject, error) {
	return oapi.DeleteAccount204Response{}, s.Accounts.DeleteAccount(ctx, getSessionAccount(ctx).ID)
}

// RegisterInviteCode handles PUT /account/invite-code.
func (s *Server) RegisterInviteCode(
	ctx context.Context, request oapi.RegisterInviteCodeRequestObject,
) (oapi.RegisterInviteCodeResponseObject, error) {
	account, err := s.Accounts.RegisterInviteCode(ctx, getSessionAccount(ctx).ID, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return oapi.RegisterInviteCode200JSONResponse{AccountJSONResponse: s.presentAccount(account)}, nil
}

// RecordPurchase handles POST /account/purchases.
func (s *Server) RecordPurchase(
	ctx context.Context, request oapi.RecordPurchaseRequestObject,
) (oapi.RecordPurchaseResponseObject, error) {
	body := request.Body
	account, err := s.Accounts.RecordPurchase(ctx, getSessionAccount(ctx).ID, string(body.ProductID), body.Receipt)
	if err != nil {
		return nil, err
	}
	return oapi.RecordPurchase200JSONResponse{AccountJSONResponse: s.presentAccount(account)}, nil
}

// ClaimReferral handles POST /referrals/claim.
func (s *Server) ClaimReferral(
	ctx context.Context, request oapi.ClaimReferralRequestObject,
) (oapi.ClaimReferralResponseObject, error) {
	account, err := s.Referrals.ClaimCode(ctx, getSessionAccount(ctx).ID, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return oapi.ClaimReferral200JSONResponse{AccountJSONResponse: s.presentAccount(account)}, nil
}

func (s *Server) presentAccount(account domain.Account) oapi.AccountJSONResponse {
	now := s.Now()
	entitlement := account.EntitlementAt(now)
	response := oapi.AccountJSONResponse{
		ID:                    account.ID,
		Email:                 account.Email,
		Plan:                  oapi.Plan(entitlement.Plan),
		PlanExpiresAt:         entitlement.ExpiresAt,
		ProUntil:              account.ProUntil,
		InviteCode:            account.InviteCode,
		CreditedReferralCount: account.CreditedReferralCount,
		CanClaimReferral:      domain.CheckInvitee(account, now) == nil,
		CreatedAt:             account.CreatedAt,
	}
	if account.InviteCode != nil {
		response.InviteURL = new(s.Config.PublicURL + invitePathPrefix + *account.InviteCode)
	}
	return response
}
