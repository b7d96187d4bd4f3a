package demo

import (
	"context"

	"github.com/samber/lo"

	"kavua/server/api"
)

var (
	hairCategory   = text{"Hair", "שיער"}
	barberCategory = text{"Barber", "גברים"}
	nailsCategory  = text{"Nails", "ציפורניים"}
	browsCategory  = text{"Brows", "גבות"}
)

var services = []struct {
	name     text
	category text
	staff    []string
	terms    api.ServiceInput
}{
	{text{"Root color", "צבע שורשים"}, hairCategory, []string{"Dana"}, api.ServiceInput{
		DurationMinutes: 120, PriceAgorot: 280_00, DepositAgorot: 50_00, RequiresHealthForm: true,
		ProcessingTime: &api.ProcessingTime{OffsetMinutes: 45, DurationMinutes: 45},
	}},
	{text{"Cut & style", "תספורת ופן"}, hairCategory, []string{"Dana", "Yossi"}, api.ServiceInput{DurationMinutes: 75, BufferMinutes: 15, PriceAgorot: 220_00}},
	{text{"Blow-dry", "פן"}, hairCategory, []string{"Dana", "Yossi"}, api.ServiceInput{DurationMinutes: 45, PriceAgorot: 90_00}},
	{text{"Highlights", "גוונים"}, hairCategory, []string{"Dana"}, api.ServiceInput{
		DurationMinutes: 180, PriceAgorot: 650_00, DepositAgorot: 100_00, RequiresHealthForm: true,
	}},
	{text{"Skin fade", "תספורת גבר"}, barberCategory, []string{"Yossi"}, api.ServiceInput{DurationMinutes: 45, PriceAgorot: 90_00}},
	{text{"Beard trim", "סידור זקן"}, barberCategory, []string{"Yossi"}, api.ServiceInput{DurationMinutes: 30, PriceAgorot: 50_00}},
	{text{"Gel manicure", "לק ג׳ל"}, nailsCategory, []string{"Maya"}, api.ServiceInput{DurationMinutes: 75, PriceAgorot: 160_00, DepositAgorot: 50_00}},
	{text{"Pedicure", "פדיקור"}, nailsCategory, []string{"Maya"}, api.ServiceInput{DurationMinutes: 60, BufferMinutes: 15, PriceAgorot: 180_00}},
	{text{"Brow shape", "עיצוב גבות"}, browsCategory, []string{"Maya"}, api.ServiceInput{DurationMinutes: 45, PriceAgorot: 80_00}},
	{text{"Upper lip", "שפם"}, browsCategory, []string{"Maya"}, api.ServiceInput{DurationMinutes: 15, PriceAgorot: 30_00}},
}

func (s *salon) seedServices(ctx context.Context) error {
	s.services = map[string]api.Service{}
	for _, service := range services {
		input := service.terms
		input.Name, input.Category = s.translateText(service.name), s.translateText(service.category)
		input.Staff = lo.Map(service.staff, func(name string, _ int) api.ServiceStaff { return api.ServiceStaff{StaffID: s.staff[name]} })
		if service.name.en == "Cut & style" {
			input.Staff[1].PriceAgorot, input.Staff[1].DurationMinutes = new(190_00), new(60)
		}
		created, err := s.Services.ServiceCatalog.CreateService(ctx, s.owner, input)
		if err != nil {
			return err
		}
		s.services[service.name.en] = created
	}
	return nil
}
