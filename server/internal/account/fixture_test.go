package account_test

import (
	"context"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"mealjot/server/internal/apitest"
	"mealjot/server/internal/app"
	"mealjot/server/internal/apple/appletest"
	"mealjot/server/internal/estimate"
	"mealjot/server/internal/mail/mailtest"
	"mealjot/server/internal/openapi"
	"mealjot/server/internal/photo/phototest"
)

var resetCodePattern = regexp.MustCompile(`\b\d{6}\b`)

// fixture is a server connected to local SMTP, S3 and Apple servers.
type fixture struct {
	*apitest.Server
	t         *testing.T
	anonymous *apitest.Client
	smtp      *mailtest.Server
	s3        *phototest.S3
	apple     *appletest.Issuer
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	f := &fixture{t: t, smtp: mailtest.StartServer(t), s3: phototest.StartS3(t)}
	f.Server = apitest.NewServer(t, func(options *app.Options) {
		f.apple = appletest.StartIssuer(t, options.Now)
		options.Mailer, options.PhotoStore, options.Apple = f.smtp, f.s3, f.apple.Client
		options.Estimator = eggEstimator{}
	})
	f.anonymous = f.NewClient("")
	return f
}

func (f *fixture) requestReset(email string) apitest.Response {
	return f.anonymous.Post("/auth/password-reset", apitest.Object{"email": email})
}

// obtainResetCode requests a code and reads it from the delivered email.
func (f *fixture) obtainResetCode(email string) string {
	f.t.Helper()
	previousCount := len(f.smtp.Messages())
	f.requestReset(email)
	require.NoError(f.t, f.RunJob(app.JobSendResetCodes))
	require.Len(f.t, f.smtp.Messages(), previousCount+1)
	return resetCodePattern.FindString(f.smtp.Messages()[previousCount].Text)
}

func buildAppleRequest(credential appletest.Credential) apitest.Object {
	return apitest.Object{
		"identityToken": credential.IdentityToken, "authorizationCode": credential.AuthorizationCode,
		"nonce": credential.Nonce, "birthYear": 1990,
	}
}

func (f *fixture) signInWithApple(request apitest.Object) *apitest.Client {
	f.t.Helper()
	session := apitest.Decode[openapi.AuthResponse](f.anonymous.Post("/auth/apple", request))
	client := f.NewClient(session.Token)
	client.Account = session.Account
	return client
}

type eggEstimator struct{}

func (eggEstimator) Estimate(context.Context, estimate.Input) ([]estimate.Item, error) {
	return []estimate.Item{{Name: "Egg", Kcal: 72}}, nil
}
