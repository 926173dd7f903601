<?xml version="1.0" encoding="utf-8"?>
<!--
  Backup rules for API 31 and above.

  projects/ holds PDFs and memos. Android stops backing up an app whose data exceeds 25 MB, so
  including them in the cloud backup would also lose the take database.

  RN_KEYCHAIN is encrypted with a Keystore key that never leaves the device.
-->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="file" path="projects" />
        <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
    </cloud-backup>
    <device-transfer>
        <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
    </device-transfer>
</data-extraction-rules>
