package api

import (
	"context"

	"rendeu/server/internal/auth"
	"rendeu/server/internal/domain"
	"rendeu/server/internal/oapi"
)

// RequestEmailCode handles POST /auth/email/request.
func (s *Server) RequestEmailCode(
	ctx context.Context, request oapi.RequestEmailCodeRequestObject,
) (oapi.RequestEmailCodeResponseObject, error) {
	if err := s.EmailSignIn.RequestCode(ctx, request.Body.Email, domain.Language(request.Body.Language)); err != nil {
		return nil, err
	}
	return oapi.RequestEmailCode200JSONResponse{
		ExpiresInSeconds:   int(auth.CodeLifetime.Seconds()),
		ResendAfterSeconds: int(auth.ResendDelay.Seconds()),
	}, nil
}

// VerifyEmailCode handles POST /auth/email/verify.
func (s *Server) VerifyEmailCode(
	ctx context.Context, request oapi.VerifyEmailCodeRequestObject,
) (oapi.VerifyEmailCodeResponseObject, error) {
	account, err := s.EmailSignIn.VerifyCode(ctx, request.Body.Email, request.Body.Code)
	if err != nil {
		return nil, err
	}
	session, err := s.issueSession(account)
	return oapi.VerifyEmailCode200JSONResponse{SessionJSONResponse: session}, err
}

// SignInWithApple handles POST /auth/apple.
func (s *Server) SignInWithApple(
	ctx context.Context, request oapi.SignInWithAppleRequestObject,
) (oapi.SignInWithAppleResponseObject, error) {
	body := request.Body
	account, err := s.ProviderSignIn.SignInWithApple(ctx, body.IdentityToken, body.Nonce, body.AuthorizationCode)
	if err != nil {
		return nil, err
	}
	session, err := s.issueSession(account)
	return oapi.SignInWithApple200JSONResponse{SessionJSONResponse: session}, err
}

// SignInWithGoogle handles POST /auth/google.
func (s *Server) SignInWithGoogle(
	ctx context.Context, request oapi.SignInWithGoogleRequestObject,
) (oapi.SignInWithGoogleResponseObject, error) {
	account, err := s.ProviderSignIn.SignInWithGoogle(ctx, request.Body.IDToken)
	if err != nil {
		return nil, err
	}
	session, err := s.issueSession(account)
	return oapi.SignInWithGoogle200JSONResponse{SessionJSONResponse: session}, err
}

func (s *Server) issueSession(account domain.Account) (oapi.SessionJSONResponse, error) {
	token, err := s.Sessions.IssueToken(account.ID)
	return oapi.SessionJSONResponse{Token: token, Account: oapi.Account(s.presentAccount(account))}, err
}
