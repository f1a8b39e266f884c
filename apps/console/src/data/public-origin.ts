/** Where other devices reach the server. With no `PUBLIC_URL`, the best guess is where this page did. */
export function publicOrigin(service: { publicUrl: string; publicUrlSet: boolean } | undefined): string {
  return service?.publicUrlSet ? service.publicUrl : location.origin;
}
