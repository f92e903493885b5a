package account

import (
	"fmt"
	"strings"

	"wetside/server/internal/mail"
)

const defaultMailLanguage = "en"

// codeMailText holds format strings. subject takes the code; body takes the code
// and its lifetime in minutes.
type codeMailText struct{ subject, body string }

var codeMailTextByLanguage = map[string]codeMailText{
	"en": {
		subject: "%s is your Wetside sign-in code",
		body: "Enter this code in Wetside to sign in:\n\n%s\n\n" +
			"It works for %d minutes. If you didn't ask for it, you can ignore this email.\n",
	},
	"de": {
		subject: "%s ist dein Wetside-Anmeldecode",
		body: "Gib diesen Code in Wetside ein, um dich anzumelden:\n\n%s\n\n" +
			"Er gilt %d Minuten. Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.\n",
	},
	"fr": {
		subject: "%s est votre code de connexion Wetside",
		body: "Saisissez ce code dans Wetside pour vous connecter :\n\n%s\n\n" +
			"Il est valable %d minutes. Si vous ne l’avez pas demandé, vous pouvez ignorer cet e-mail.\n",
	},
	"es": {
		subject: "%s es tu código de acceso a Wetside",
		body: "Escribe este código en Wetside para iniciar sesión:\n\n%s\n\n" +
			"Vale durante %d minutos. Si no lo has pedido, puedes ignorar este correo.\n",
	},
}

// composeCodeMail selects the text by the first part of languageTag, as in "de-AT".
func composeCodeMail(email, code, languageTag string) mail.Message {
	language, _, _ := strings.Cut(strings.ToLower(languageTag), "-")
	text, isSupported := codeMailTextByLanguage[language]
	if !isSupported {
		text = codeMailTextByLanguage[defaultMailLanguage]
	}
	return mail.Message{
		To:      email,
		Subject: fmt.Sprintf(text.subject, code),
		Body:    fmt.Sprintf(text.body, code, int(codeLifetime.Minutes())),
	}
}
