import Constants from "expo-constants";
import type { ReactElement } from "react";
import { Platform, View } from "react-native";

import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { ScreenScrollView } from "@/components/layout/screen-scroll-view";
import { AppMark } from "@/components/ui/app-mark";
import { DescriptionRow } from "@/components/ui/description-row";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { useOpenUrl } from "@/hooks/use-open-url";
import { useRuntime } from "@/hooks/use-runtime";
import { useShare } from "@/hooks/use-share";
import { useShowToast } from "@/hooks/use-show-toast";
import { translate } from "@/i18n/translate";
import { isolateLeftToRight } from "@/lib/bidi";

import { PUBLISHER } from "../../../publisher.config";

const APP_VERSION = Constants.expoConfig?.version ?? "";

const SENT_DATA = [
  { name: "searches", icon: "search", accent: "blue" },
  {
    name: "verifyRequests",
    icon: "search-check",
    accent: "teal",
    feature: "verify",
  },
  { name: "pushToken", icon: "bell", accent: "red", feature: "push" },
  { name: "spokenText", icon: "headphones", accent: "violet" },
  { name: "requests", icon: "newspaper", accent: "slate" },
] as const;

const CREDITS = [
  { name: "states", source: "Natural Earth (public domain)" },
  { name: "rivers", source: "Natural Earth (public domain)" },
  { name: "towns", source: "GeoNames (CC BY 4.0), Who's On First" },
  { name: "countries", source: "Visionscarto World Atlas (BSD-3-Clause)" },
  { name: "prayerTimes", source: "Adhan (MIT)" },
  { name: "fonts", source: "Noto Naskh Arabic, Noto Sans Arabic (OFL 1.1)" },
  { name: "icons", source: "Lucide (ISC)" },
] as const;

function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="sectionTitle" className="px-1 pt-3">
      {title}
    </Text>
  );
}

function AppIdentity(): ReactElement {
  return (
    <View className="items-center px-4 py-2">
      <AppMark size={76} />
      <Text variant="screenTitle" color="primary" className="pt-2">
        {translate("common.appName")}
      </Text>
      <Text color="subtle" align="center">
        {translate("settings.about.tagline")}
      </Text>
      <Text variant="caption" color="muted">
        {translate("settings.about.version", { version: APP_VERSION })}
      </Text>
    </View>
  );
}

function PublisherLinks(): ReactElement | null {
  const openUrl = useOpenUrl();
  const { contactEmail, privacyPolicyUrl } = PUBLISHER;
  if (!contactEmail && !privacyPolicyUrl) return null;

  return (
    <RowGroup>
      {contactEmail && (
        <ListRow
          icon="mail"
          accent="blue"
          title={translate("settings.about.contact")}
          subtitle={isolateLeftToRight(contactEmail)}
          onPress={() => openUrl(`mailto:${contactEmail}`)}
        />
      )}
      {privacyPolicyUrl && (
        <ListRow
          icon="lock"
          accent="green"
          title={translate("settings.about.privacyPolicy")}
          onPress={() => openUrl(privacyPolicyUrl)}
        />
      )}
    </RowGroup>
  );
}

function TownLicenseRow(): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <ListRow
      icon="file-text"
      accent="slate"
      title={translate("settings.about.townLicense")}
      onPress={() => openUrl("https://whosonfirst.org/docs/licenses/")}
    />
  );
}

function ShareLogRow(): ReactElement {
  const { logger } = useRuntime().dependencies;
  const share = useShare();
  const showToast = useShowToast();

  async function shareLog(): Promise<void> {
    const lines = await logger.readLines().catch(() => null);
    if (lines === null) showToast(translate("settings.about.log.failed"));
    else if (lines.length === 0)
      showToast(translate("settings.about.log.empty"));
    else
      share(
        `${PUBLISHER.applicationId} ${APP_VERSION} ${Platform.OS} ${Platform.Version}`,
        ...lines,
      );
  }

  return (
    <ListRow
      icon="file-text"
      accent="violet"
      title={translate("settings.about.log.title")}
      subtitle={translate("settings.about.log.subtitle")}
      onPress={shareLog}
    />
  );
}

export function AboutScreen(): ReactElement {
  const { availableFeatures } = useRuntime();
  const sentData = SENT_DATA.filter(
    (entry) => !("feature" in entry) || availableFeatures[entry.feature],
  );

  return (
    <Screen>
      <ScreenHeader title={translate("settings.about.title")} />
      <ScreenScrollView>
        <AppIdentity />
        <Notice
          icon="shield-check"
          accent="green"
          title={translate("settings.about.privacyTitle")}
          message={translate("settings.about.privacy")}
        />
        <PublisherLinks />

        <SectionHeading title={translate("settings.about.sentDataTitle")} />
        <RowGroup>
          {sentData.map(({ name, icon, accent }) => (
            <DescriptionRow
              key={name}
              icon={icon}
              accent={accent}
              title={translate(`settings.about.sentData.${name}.title`)}
              description={translate(`settings.about.sentData.${name}.text`)}
            />
          ))}
        </RowGroup>
        <RowGroup>
          <ShareLogRow />
        </RowGroup>

        <SectionHeading title={translate("settings.about.creditsTitle")} />
        <RowGroup>
          {CREDITS.map(({ name, source }) => (
            <View key={name} accessible className="px-3.5 py-2.5">
              <Text variant="bodyBold">
                {translate(`settings.about.credits.${name}`)}
              </Text>
              <Text variant="caption" color="muted">
                {isolateLeftToRight(source)}
              </Text>
            </View>
          ))}
          <TownLicenseRow />
        </RowGroup>
        <Text variant="caption" color="muted" className="px-1">
          {translate("settings.about.boundaries")}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
