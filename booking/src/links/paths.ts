// In a wouter path, "~" leaves the nested router.

export function getConfirmationPath(linkToken: string): string {
  return `~/m/${linkToken}/booked`;
}

export function getBookingPath(slug: string): string {
  return `~/book/${slug}`;
}
