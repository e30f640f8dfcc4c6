import { useState } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { describeApiError } from "@/services/api/apiError";
import { createAuthApi, type Credentials } from "@/services/api/authApi";
import { createHttpClient } from "@/services/api/httpClient";
import { DEV_API_URL } from "../devApi";
import { TEST_LOGINS } from "../testLogins";
import { reloadWithSession } from "./panelSignIn";

const LOGINS = [
  { title: "Free account", credentials: TEST_LOGINS.free },
  { title: "Paid, four months of diary", credentials: TEST_LOGINS.paid },
];

export function TestLoginControls() {
  const [errorMessage, setErrorMessage] = useState<string>();

  async function signInAs(credentials: Credentials) {
    try {
      const session = await createAuthApi(createHttpClient(DEV_API_URL)).signIn(credentials);
      await reloadWithSession(session);
    } catch (error) {
      setErrorMessage(describeApiError(error).message);
    }
  }

  return (
    <RowGroup title="Test logins" footnote={errorMessage}>
      {LOGINS.map(({ title, credentials }) => (
        <ListRow
          key={title}
          title={title}
          detail={`${credentials.email}\n${credentials.password}`}
          onPress={() => signInAs(credentials)}
        />
      ))}
    </RowGroup>
  );
}
