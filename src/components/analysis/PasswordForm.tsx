import { type ReactNode, useState } from "react";
import { useAppDispatch, useAppSelector } from "@/store/store";
import { unlockDraft } from "@/store/thunks/drafts";
import { useWording } from "../hooks/useWording";
import { Button, IconButton } from "../ui/Button";
import { Card } from "../ui/Card";
import { TextField } from "../ui/TextField";

export function PasswordForm(): ReactNode {
  const dispatch = useAppDispatch();
  const { words } = useWording();
  const text = words.analysis.password;
  const isBusy = useAppSelector((state) => state.activity.isBusy);
  const [password, setPassword] = useState("");
  const [refused, setRefused] = useState<string | null>(null);
  const [isShown, setIsShown] = useState(false);

  const submit = async (): Promise<void> => {
    if (password && (await dispatch(unlockDraft(password))) === "incorrect") {
      setRefused(password);
    }
  };

  return (
    <Card>
      <TextField
        autoFocus
        label={text.label}
        hint={text.hint}
        error={password === refused ? words.errors.PasswordIncorrect : undefined}
        value={password}
        secureTextEntry={!isShown}
        returnKeyType="go"
        onChangeText={setPassword}
        onSubmitEditing={submit}
        accessory={
          <IconButton
            icon={isShown ? "eye-off-outline" : "eye-outline"}
            label={isShown ? text.hide : text.show}
            onPress={() => setIsShown(!isShown)}
          />
        }
      />
      <Button
        label={isBusy ? words.home.opening : text.unlock}
        disabled={!password || isBusy}
        onPress={submit}
      />
    </Card>
  );
}
