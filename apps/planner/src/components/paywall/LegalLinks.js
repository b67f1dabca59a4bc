import { Button, Row } from "@hourkept/ui";
import { createContext, useContext } from "react";
import { Linking } from "react-native";

/** The `{terms, privacy}` addresses from the entry point's configuration. */
export const LinksContext = createContext({});

const LegalLinks = () => {
  const { terms, privacy } = useContext(LinksContext);
  return (
    <Row wrap>
      {Object.entries({ "Terms of use": terms, "Privacy policy": privacy }).map(
        ([title, url]) =>
          Boolean(url) && (
            <Button
              key={title}
              grow
              kind="plain"
              role="link"
              title={title}
              onPress={() => Linking.openURL(url)}
            />
          ),
      )}
    </Row>
  );
};

export default LegalLinks;
