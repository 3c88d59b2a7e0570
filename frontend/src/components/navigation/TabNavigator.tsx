import { Tabs } from "expo-router/js-tabs";

import { GraceBanner } from "@/components/account/GraceBanner";
import { TabBar, TABS } from "@/components/navigation/TabBar";
import { TabNoticeContext } from "@/components/ui";

export function TabNavigator() {
  return (
    <TabNoticeContext value={<GraceBanner />}>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </TabNoticeContext>
  );
}
