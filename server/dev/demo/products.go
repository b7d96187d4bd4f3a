package demo

import (
	"context"

	"kavua/server/api"
)

var products = []struct {
	name        text
	priceAgorot int
}{
	{text{"Argan oil, 100 ml", "שמן ארגן, 100 מ״ל"}, 70_00},
	{text{"Color-care shampoo", "שמפו לשיער צבוע"}, 85_00},
	{text{"Repair mask", "מסכה משקמת"}, 110_00},
	{text{"Matte clay", "חימר לעיצוב"}, 55_00},
	{text{"Cuticle oil", "שמן לציפורניים"}, 35_00},
}

var packages = []struct {
	name    text
	service string
	terms   api.PunchCardPackageInput
}{
	{text{"Blow-dry card", "כרטיסיית פן"}, "Blow-dry", api.PunchCardPackageInput{VisitCount: 5, PriceAgorot: 400_00, ValidityMonths: new(8)}},
	{text{"Fade card", "כרטיסיית תספורות"}, "Skin fade", api.PunchCardPackageInput{VisitCount: 10, PriceAgorot: 780_00, ValidityMonths: new(12)}},
	{text{"Brow card", "כרטיסיית גבות"}, "Brow shape", api.PunchCardPackageInput{VisitCount: 6, PriceAgorot: 420_00}},
}

// seedProducts returns a sale line for each product and package, by its English name.
func (s *salon) seedProducts(ctx context.Context) (map[string]api.SaleLineInput, error) {
	lines := map[string]api.SaleLineInput{}
	for _, product := range products {
		created, err := s.Services.Register.CreateProduct(ctx, s.owner, api.ProductInput{Name: s.translateText(product.name), PriceAgorot: product.priceAgorot})
		if err != nil {
			return nil, err
		}
		lines[product.name.en] = api.SaleLineInput{Kind: api.SaleLineKindProduct, ItemID: created.ID, Quantity: 1, UnitPriceAgorot: created.PriceAgorot}
	}
	for _, cardPackage := range packages {
		input := cardPackage.terms
		input.Name, input.ServiceID = s.translateText(cardPackage.name), s.services[cardPackage.service].ID
		created, err := s.Services.Register.CreatePackage(ctx, s.owner, input)
		if err != nil {
			return nil, err
		}
		lines[cardPackage.name.en] = api.SaleLineInput{Kind: api.SaleLineKindPunchCard, ItemID: created.ID, Quantity: 1, UnitPriceAgorot: created.PriceAgorot}
	}
	return lines, nil
}

func (s *salon) seedPaymentSettings(ctx context.Context) error {
	_, err := s.Services.Register.UpdateSettings(ctx, s.owner, api.PaymentSettingsInput{
		DealerType: api.DealerTypeLicensed, TaxID: "123456782", VatBasisPoints: 1800, FirstReceiptNumber: 1001,
		PaymentDetails: api.PaymentDetails{
			BitPhone: "050-555-0100", BitLink: "https://bit.example/studio-dana", PayboxPhone: "050-555-0100",
			BankDetails: s.translateText(text{"Example Bank, branch 123, account 456789", "בנק לדוגמה, סניף 123, חשבון 456789"}),
		},
	})
	return err
}
