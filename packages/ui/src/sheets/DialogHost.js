import { createContext, useContext, useState } from "react";
import { Modal, View } from "react-native";
import Button from "../buttons/Button";
import Scroller from "../layout/Scroller";
import Stack from "../layout/Stack";
import Text from "../text/Text";
import { themedStyles } from "../theme/look";
import { RADIUS, SPACE } from "../theme/tokens";

const ConfirmContext = createContext(null);

/**
 * Asks before a loss: `confirm({title, message, choices, cancel})`, where `choices`
 * maps each destructive button's title to what it does.
 */
export const useConfirm = () => useContext(ConfirmContext);

const DialogHost = ({ children }) => {
  const styles = useStyles();
  const [question, setQuestion] = useState(null);
  const close = () => setQuestion(null);
  return (
    <ConfirmContext value={setQuestion}>
      {children}
      {question && (
        <Modal
          transparent
          statusBarTranslucent
          aria-label={question.title}
          onRequestClose={close}
        >
          <View style={styles.scrim}>
            <Scroller style={styles.dialog}>
              <Text type="section" role="heading">
                {question.title}
              </Text>
              <Text color="second">{question.message}</Text>
              <Stack>
                {Object.entries(question.choices).map(([title, act]) => (
                  <Button
                    key={title}
                    title={title}
                    color="danger"
                    onPress={() => {
                      close();
                      act();
                    }}
                  />
                ))}
                <Button
                  kind="outline"
                  title={question.cancel ?? "Cancel"}
                  onPress={close}
                />
              </Stack>
            </Scroller>
          </View>
        </Modal>
      )}
    </ConfirmContext>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACE.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 360,
    borderRadius: RADIUS.md,
    backgroundColor: colors.raised,
  },
}));

export default DialogHost;
