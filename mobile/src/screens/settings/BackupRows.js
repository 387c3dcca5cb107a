import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import FileX from "lucide-react-native/icons/file-x";
import Save from "lucide-react-native/icons/save";
import { useDispatch } from "react-redux";
import MenuRow from "../../components/controls/MenuRow";
import Card from "../../components/layout/Card";
import Dialog from "../../components/overlays/Dialog";
import { usePresent } from "../../components/overlays/overlayContext";
import { contentsText, readBackup } from "../../domain/backup";
import { momentText } from "../../domain/calendar";
import { pickFile } from "../../services/pickFile";
import { createBackup, restoreBackup } from "../../store/userData";
import { offerFile } from "../shared/handOff";
import { useChanges } from "../shared/useChanges";

/** What readBackup gives for a file of the user's choice, or null if they cancel. */
const pickBackup = () =>
  pickFile()
    .then((file) => file && readBackup(file))
    .catch(() => ({ problem: "This file couldn't be opened." }));

const refusal = ({ problem }) => ({
  glyph: FileX,
  title: "Can't restore this file",
  message: `${problem} Nothing was changed.`,
  yes: "OK",
});

const confirmation = ({ records, createdAt }) => ({
  glyph: ArchiveRestore,
  title: "Replace your data?",
  message: `This backup from ${momentText(createdAt)} holds ${contentsText(records)}. It replaces what is on this device.`,
  yes: "Replace",
  no: "Cancel",
  isDestructive: true,
});

export default function BackupRows() {
  const dispatch = useDispatch();
  const present = usePresent();
  const changes = useChanges();

  const backUp = () => offerFile({ ...dispatch(createBackup()), mimeType: "application/json" });

  async function restore() {
    const backup = await pickBackup();
    if (!backup) return;
    if (backup.problem) present(Dialog, refusal(backup));
    else if (await present(Dialog, confirmation(backup))) {
      changes.save(restoreBackup(backup.records), "Backup restored");
    }
  }

  return (
    <Card>
      <MenuRow
        glyph={Save}
        label="Back up"
        detail="There is no account, so keep a copy as a file"
        onPress={backUp}
      />
      <MenuRow glyph={ArchiveRestore} label="Restore from a backup" onPress={restore} />
    </Card>
  );
}
