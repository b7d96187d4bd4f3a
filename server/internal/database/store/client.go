package store

// HasCurrentForm reports whether the client has signed the current health declaration of business.
func (c Client) HasCurrentForm(business Business) bool {
	return c.SignedFormVersion == business.FormVersion
}
