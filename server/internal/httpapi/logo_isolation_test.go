package httpapi_test

import "testing"

func init() {
	registerIsolationCases(map[string]isolationCase{
		"uploadLogo": func(t *testing.T, own, other testBusiness) {
			assertUnchanged(t, other, "/business", func() apiResponse { return own.postLogo(t) })
		},
		"deleteLogo": func(t *testing.T, own, other testBusiness) {
			logoPath := other.uploadLogo(t)
			requireSuccess(t, own.delete(t, "/business/logo"))
			requireSuccess(t, other.get(t, logoPath))
		},
		"getPublicLogo": func(t *testing.T, own, other testBusiness) {
			other.uploadLogo(t)
			assertNotFound(t, own.get(t, "/public/businesses/"+own.slug+"/logo"))
		},
	})
}
