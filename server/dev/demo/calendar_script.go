package demo

import "kavua/server/api"

// visit is a scripted appointment, dayOffset days from today.
type visit struct {
	dayOffset   int
	startMinute int
	client      string
	staff       string
	services    []string
	source      api.AppointmentSource
}

const (
	byStaff  = api.AppointmentSourceStaff
	byClient = api.AppointmentSourceOnline
)

var scriptedVisits = []visit{
	{0, 9 * 60, "Tamar Biton", "Dana", []string{"Blow-dry"}, byStaff},
	{0, 10 * 60, "Noa Cohen", "Dana", []string{"Root color"}, byStaff},
	{0, 16 * 60, "Alexandra Rosenblum-Ben Shimon", "Dana", []string{"Root color", "Blow-dry"}, byStaff},
	{0, 9*60 + 30, "Omer Katz", "Yossi", []string{"Skin fade"}, byStaff},
	{0, 11 * 60, "Avi Peretz", "Yossi", []string{"Beard trim"}, byStaff},
	{0, 12*60 + 30, "Eitan Mor", "Yossi", []string{"Skin fade"}, byClient},
	{0, 9*60 + 15, "Lior Azulay", "Maya", []string{"Gel manicure"}, byStaff},
	{0, 11 * 60, "Michal Tal", "Maya", []string{"Brow shape"}, byStaff},
	{0, 12 * 60, "Yael Bar", "Maya", []string{"Gel manicure"}, byClient},
	{0, 14 * 60, "Roni Gal", "Maya", []string{"Pedicure"}, byClient},

	{-21, 10 * 60, "Noa Cohen", "Dana", []string{"Blow-dry"}, byStaff},
	{-42, 10 * 60, "Noa Cohen", "Dana", []string{"Root color"}, byStaff},
	{-56, 10 * 60, "Noa Cohen", "Dana", []string{"Blow-dry"}, byStaff},
	{-70, 10 * 60, "Noa Cohen", "Dana", []string{"Blow-dry"}, byStaff},
	{-84, 10 * 60, "Noa Cohen", "Dana", []string{"Root color"}, byStaff},
	{42, 10 * 60, "Noa Cohen", "Dana", []string{"Root color"}, byStaff},
	{-28, 11 * 60, "Shira Levi", "Dana", []string{"Cut & style"}, byStaff},
	{-14, 11 * 60, "Avi Peretz", "Yossi", []string{"Beard trim"}, byStaff},
	{-28, 11 * 60, "Michal Tal", "Maya", []string{"Brow shape"}, byStaff},
	{-21, 11 * 60, "Roni Gal", "Maya", []string{"Pedicure"}, byClient},

	// These two regulars are overdue for their next visit.
	{-84, 9 * 60, "Hila Navon", "Maya", []string{"Gel manicure"}, byStaff},
	{-63, 9 * 60, "Hila Navon", "Maya", []string{"Gel manicure"}, byStaff},
	{-42, 9 * 60, "Hila Navon", "Maya", []string{"Gel manicure"}, byStaff},
	{-91, 9 * 60, "Tom Harel", "Yossi", []string{"Skin fade"}, byStaff},
	{-63, 9 * 60, "Tom Harel", "Yossi", []string{"Skin fade"}, byStaff},
	{-35, 9 * 60, "Tom Harel", "Yossi", []string{"Skin fade"}, byStaff},
}
