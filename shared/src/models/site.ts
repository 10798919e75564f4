export interface SiteInfo {
  canSendMail: boolean;
  /** The origin for links and QR codes. When null, the app uses the address at which it reaches the server. */
  publicUrl: string | null;
}
