import { useEffect, useState } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { devHttpClient } from "../devApi";
import type { DevMail } from "../server/mailbox";

const MAILING_REQUEST = /\/v1\/auth\/(sign-up|code|password-reset)$/;
const SIGNED_IN_REQUEST = /\/v1\/sync\//;

/** The newest mail after this tab asks for one, until the tab is signed in. */
function useLatestMail() {
  const [mail, setMail] = useState<DevMail>();

  useEffect(() => {
    async function fetchLatestMail() {
      const response = await devHttpClient.get<DevMail[]>("/mail");
      setMail(response.data[0]);
    }
    const observer = new PerformanceObserver((requests) => {
      for (const {
        name: url,
        responseStatus,
      } of requests.getEntries() as PerformanceResourceTiming[]) {
        if (MAILING_REQUEST.test(url) && responseStatus === 202) void fetchLatestMail();
        if (SIGNED_IN_REQUEST.test(url)) setMail(undefined);
      }
    });
    observer.observe({ type: "resource" });
    return () => observer.disconnect();
  }, []);

  return { mail, dismissMail: () => setMail(undefined) };
}

export function MailBanner() {
  const { mail, dismissMail } = useLatestMail();
  if (!mail) return null;
  return (
    <View
      role="region"
      aria-label="Dev inbox"
      className="flex-row items-center gap-3 bg-carbs/20 py-1 pl-4"
    >
      <Icon name="email-outline" color="carbs" />
      <View className="flex-1">
        <AppText variant="tiny" numberOfLines={1}>
          Dev mail to {mail.to}
        </AppText>
        <AppText selectable variant="strong">
          {mail.code ?? mail.subject}
        </AppText>
      </View>
      <IconButton icon="close" label="Dismiss" onPress={dismissMail} />
    </View>
  );
}
