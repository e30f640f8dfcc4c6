import { memo } from "react";
import { AdaptiveGoalsNotice } from "../adaptiveGoals/AdaptiveGoalsNotice";
import { FailedRowsNotice, PullProgressNotice } from "../sync/SyncNotices";
import { TimeZoneNotice } from "./TimeZoneNotice";

export const TodayNotices = memo(function TodayNotices() {
  return (
    <>
      <PullProgressNotice />
      <FailedRowsNotice />
      <TimeZoneNotice />
      <AdaptiveGoalsNotice />
    </>
  );
});
