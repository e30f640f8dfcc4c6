import { memo } from "react";
import { CheckInNotice } from "../checkIn/CheckInNotice";
import { ImportOffer } from "../import/ImportOffer";
import { FailedRowsNotice, PullProgressNotice } from "../sync/SyncNotices";
import { TimeZoneNotice } from "./TimeZoneNotice";

export const TodayNotices = memo(function TodayNotices() {
  return (
    <>
      <PullProgressNotice />
      <FailedRowsNotice />
      <TimeZoneNotice />
      <CheckInNotice />
      <ImportOffer />
    </>
  );
});
