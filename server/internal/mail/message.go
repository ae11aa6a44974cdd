package mail

import (
	_ "embed"
	"fmt"
	"html/template"

	gomail "github.com/wneessen/go-mail"

	"rendeu/server/internal/domain"
)

//go:embed code.html
var codeTemplateSource string

var codeTemplate = template.Must(template.New("code").Parse(codeTemplateSource))

type codeText struct {
	Subject      string
	Introduction string
	Validity     string
	Disclaimer   string
}

var codeTexts = map[domain.Language]codeText{
	domain.Portuguese: {
		Subject:      "Seu código de acesso ao Rendeu",
		Introduction: "Digite este código no aplicativo para entrar:",
		Validity:     "Ele vale por 10 minutos e só pode ser usado uma vez.",
		Disclaimer:   "Se você não pediu este código, pode ignorar este e-mail. Não o compartilhe com ninguém.",
	},
	domain.English: {
		Subject:      "Your Rendeu sign-in code",
		Introduction: "Enter this code in the app to sign in:",
		Validity:     "It is valid for 10 minutes and works once.",
		Disclaimer:   "If you did not ask for this code, you can ignore this e-mail. Do not share it with anyone.",
	},
}

func composeCodeMessage(code string, language domain.Language) (*gomail.Msg, error) {
	text := codeTexts[language]
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.Subject(text.Subject)
	message.SetGenHeader(gomail.HeaderContentLang, string(language))
	message.SetBodyString(gomail.TypeTextPlain,
		fmt.Sprintf("%s\n\n%s\n\n%s\n\n%s\n", text.Introduction, code, text.Validity, text.Disclaimer))
	err := message.AddAlternativeHTMLTemplate(codeTemplate, map[string]any{"Language": language, "Text": text, "Code": code})
	if err != nil {
		return nil, fmt.Errorf("render the code message: %w", err)
	}
	return message, nil
}
