import ArchiveRestore from "@lucide/icons/icons/archive-arrow-up";
import FileX from "@lucide/icons/icons/file-x";
import { useSelector, useStore } from "react-redux";
import Dialog from "../../components/overlays/Dialog";
import { usePresent } from "../../components/overlays/overlayContext";
import { momentText } from "../../domain/calendar";
import { contentsText, lossText, readBackupFile } from "../../domain/records/backup";
import { pickFile } from "../../services/pickFile";
import { reportError } from "../../store/errors";
import { readReplacedRecords, restoreBackup, undoRestore } from "../../store/records/userData";
import { selectSettings } from "../../store/settings";
import { useSaveWithToast } from "../shared/records/useSaveWithToast";

const refusal = (problem) => ({
  icon: FileX,
  title: "Can't restore this file",
  message: `${problem} Nothing was changed.`,
  yes: "OK",
});

function confirmation({ records, createdAt }, current, source) {
  const losses = lossText(current, records);
  return {
    icon: ArchiveRestore,
    title: "Replace your data?",
    message: [
      `${source} from ${momentText(createdAt)} holds ${contentsText(records)}.`,
      losses ? `You will lose ${losses}.` : "None of your records will be lost.",
    ].join("\n\n"),
    yes: "Replace",
    no: "Cancel",
    isDestructive: true,
  };
}

/** `restore` from a file that the cook picks; `undo` the last restore, if there is a `restoredAt`. */
export function useRestore() {
  const { dispatch, getState } = useStore();
  const present = usePresent();
  const saveWithToast = useSaveWithToast();
  const restoredAt = useSelector((state) => selectSettings(state).restoredAt);

  async function pickBackup() {
    try {
      const file = await pickFile();
      if (file === null) return null;
      return await readBackupFile(file);
    } catch (error) {
      dispatch(reportError(error));
      return { problem: "This file couldn't be opened." };
    }
  }

  async function restore() {
    const backup = await pickBackup();
    if (backup === null) return;
    if (backup.problem) await present(Dialog, refusal(backup.problem));
    else if (await present(Dialog, confirmation(backup, getState(), "This backup"))) {
      await saveWithToast(restoreBackup(backup.records), "Backup restored");
    }
  }

  async function undo() {
    const replaced = await dispatch(readReplacedRecords());
    if (replaced && !(await present(Dialog, confirmation(replaced, getState(), "Your data"))))
      return;
    await saveWithToast(undoRestore(), "Restore undone");
  }

  return { restore, undo, restoredAt };
}
