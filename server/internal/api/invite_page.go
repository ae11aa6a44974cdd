package api

import (
	"context"
	_ "embed"
	"html/template"
	"net/http"

	"golang.org/x/text/language"

	"rendeu/server/internal/domain"
	"rendeu/server/internal/oapi"
)

//go:embed invite_page.html
var inviteTemplateSource string

var inviteTemplate = template.Must(template.New("invite").Parse(inviteTemplateSource))

type inviteText struct {
	Language     domain.Language
	Title        string
	Summary      string
	CodeLabel    string
	OpenButton   string
	StepsTitle   string
	Steps        []string
	Terms        string
	InvalidTitle string
	InvalidHelp  string
}

// inviteTexts is in the order of languageMatcher's tags. The first is the default.
var inviteTexts = []inviteText{
	{
		Language:   domain.Portuguese,
		Title:      "Aceite o convite e ganhe 30 dias de Rendeu Pro",
		Summary:    "O Rendeu registra seus plantões sozinho e mostra quanto você tem a receber, e quando.",
		CodeLabel:  "Seu código de convite",
		OpenButton: "Abrir no Rendeu",
		StepsTitle: "Ainda não tem o aplicativo?",
		Steps: []string{
			"Instale o Rendeu e crie sua conta.",
			"Volte a esta página e toque em “Abrir no Rendeu”, ou digite o código no aplicativo.",
			"Pronto: você e quem convidou ganham 30 dias de Pro.",
		},
		Terms:        "Vale uma vez por conta, até 7 dias após o cadastro, com e-mail confirmado.",
		InvalidTitle: "Este link de convite está incompleto",
		InvalidHelp:  "Peça a quem convidou você para enviar o link de novo.",
	},
	{
		Language:   domain.English,
		Title:      "Accept the invite and get 30 days of Rendeu Pro",
		Summary:    "Rendeu logs your shifts by itself and shows how much you are owed, and when.",
		CodeLabel:  "Your invite code",
		OpenButton: "Open in Rendeu",
		StepsTitle: "Don’t have the app yet?",
		Steps: []string{
			"Install Rendeu and create your account.",
			"Come back to this page and tap “Open in Rendeu”, or type the code in the app.",
			"Done: you and your friend each get 30 days of Pro.",
		},
		Terms:        "Valid once per account, within 7 days of sign-up, with a verified e-mail.",
		InvalidTitle: "This invite link is incomplete",
		InvalidHelp:  "Ask the person who invited you to send the link again.",
	},
}

var languageMatcher = language.NewMatcher([]language.Tag{language.BrazilianPortuguese, language.English})

// GetInvitePage handles GET /invite/{code}. It does not look the code up, so the page cannot be
// used to find registered codes.
func (s *Server) GetInvitePage(
	_ context.Context, request oapi.GetInvitePageRequestObject,
) (oapi.GetInvitePageResponseObject, error) {
	page := invitePage{Text: inviteTexts[0], AppStoreURL: s.Config.Apple.StoreURL, PlayStoreURL: s.Config.Android.StoreURL}
	if accepted := request.Params.AcceptLanguage; accepted != nil {
		_, index := language.MatchStrings(languageMatcher, *accepted)
		page.Text = inviteTexts[index]
	}
	if code, isValid := domain.ParseInviteCode(request.Code); isValid {
		page.Code = code
	}
	return page, nil
}

// invitePage is the template's data. Code is empty for a malformed link.
type invitePage struct {
	Text         inviteText
	Code         string
	AppStoreURL  string
	PlayStoreURL string
}

func (p invitePage) VisitGetInvitePageResponse(writer http.ResponseWriter) error {
	header := writer.Header()
	header.Set("Content-Type", "text/html; charset=utf-8")
	header.Set("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'")
	header.Set("Referrer-Policy", "no-referrer")
	header.Set("Vary", "Accept-Language")
	if p.Code == "" {
		writer.WriteHeader(http.StatusNotFound)
	}
	return inviteTemplate.Execute(writer, p)
}
