// Everything that makes this one publisher's app. Both the native build and the
// JavaScript bundle read this file, so it imports types only.

interface PublisherConfig {
  /** Shown under the icon, in the masthead and in shared text. */
  name: string;
  /** The Android package and iOS bundle id. The stores never allow a change. */
  applicationId: string;
  /** In lower case. `<linkScheme>://article/<id>` opens an article. */
  linkScheme: string;
  /** Shown in About. The stores require it. */
  contactEmail?: `${string}@${string}`;
  /** Shown in About. The stores require it. */
  privacyPolicyUrl?: `https://${string}`;
}

export const PUBLISHER: PublisherConfig = {
  name: "المقرن",
  applicationId: "news.mogran.app",
  linkScheme: "mogran",
};
