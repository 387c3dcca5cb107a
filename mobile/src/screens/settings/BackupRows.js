import ArchiveRestore from "@lucide/icons/icons/archive-arrow-up";
import FileWarning from "@lucide/icons/icons/file-exclamation-point";
import Save from "@lucide/icons/icons/save";
import Undo from "@lucide/icons/icons/undo-2";
import { useDispatch, useSelector } from "react-redux";
import MenuRow from "../../components/controls/MenuRow";
import Card from "../../components/layout/Card";
import { momentText } from "../../domain/calendar";
import { exportSetAside, selectHasSetAside } from "../../store/records/storageHealth";
import { createBackup } from "../../store/records/userData";
import { offerFile } from "../shared/externalActions";
import { useRestore } from "./useRestore";

export default function BackupRows() {
  const dispatch = useDispatch();
  const hasSetAside = useSelector(selectHasSetAside);
  const { restore, undo, restoredAt } = useRestore();

  return (
    <Card>
      <MenuRow
        icon={Save}
        label="Back up"
        detail="There is no account, so keep a copy as a file"
        onPress={() => offerFile({ ...dispatch(createBackup()), mimeType: "application/json" })}
      />
      <MenuRow icon={ArchiveRestore} label="Restore from a backup" onPress={restore} />
      {restoredAt && (
        <MenuRow
          icon={Undo}
          label="Undo the last restore"
          detail={`Back to your data of ${momentText(restoredAt)}`}
          onPress={undo}
        />
      )}
      {hasSetAside && (
        <MenuRow
          icon={FileWarning}
          label="Export damaged records"
          detail="What couldn't be read, as a text file"
          onPress={async () => offerFile(await dispatch(exportSetAside()))}
        />
      )}
    </Card>
  );
}
