components:
  schemas:
    MessageChannel: { type: string, enum: [whatsapp, sms] }
    MessageStatus: { type: string, enum: [queued, sent, delivered, failed] }
    MessageType:
      type: string
      enum:
        [
          confirmation,
          reminder,
          moved,
          cancelled,
          waitlist_offer,
          birthday,
          rebooking,
          receipt,
          deposit_request,
          form_request,
          invitation,
          otp,
        ]
