package app

import (
	"kavua/server/internal/account"
	"kavua/server/internal/booking"
	"kavua/server/internal/business"
	"kavua/server/internal/calendar"
	"kavua/server/internal/client"
	"kavua/server/internal/clientimport"
	"kavua/server/internal/clientmerge"
	"kavua/server/internal/database"
	"kavua/server/internal/export"
	"kavua/server/internal/form"
	"kavua/server/internal/httpapi"
	"kavua/server/internal/media"
	"kavua/server/internal/messaging"
	"kavua/server/internal/register"
	"kavua/server/internal/report"
	"kavua/server/internal/servicecatalog"
	"kavua/server/internal/staff"
	"kavua/server/internal/today"
	"kavua/server/internal/waitlist"
)

func newServices(db *database.DB, config Config) httpapi.Services {
	mediaStore := media.NewStore(config.MediaDirectory)
	messagingConfig := messaging.Config{
		Notifier: config.Notifier, Mailer: config.Mailer, PublicURL: config.PublicURL,
		GatewaySecret: config.GatewaySecret, SendTimeout: config.Tuning.SendTimeout, Logger: config.Logger,
	}
	return httpapi.Services{
		Account:        account.NewService(db, config.Tuning.BcryptCost),
		Booking:        booking.NewService(db, mediaStore),
		Business:       business.NewService(db, mediaStore, config.PublicURL),
		Calendar:       calendar.NewService(db),
		Client:         client.NewService(db, mediaStore),
		ClientImport:   clientimport.NewService(db),
		ClientMerge:    clientmerge.NewService(db),
		Export:         export.NewService(db),
		Form:           form.NewService(db, mediaStore),
		Media:          media.NewService(db, mediaStore),
		Messaging:      messaging.NewService(db, messagingConfig),
		Register:       register.NewService(db, mediaStore),
		Report:         report.NewService(db),
		ServiceCatalog: servicecatalog.NewService(db),
		Staff:          staff.NewService(db),
		Today:          today.NewService(db),
		Waitlist:       waitlist.NewService(db),
	}
}
