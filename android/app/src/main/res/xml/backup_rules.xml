<?xml version="1.0" encoding="utf-8"?>
<!-- Backup rules for API 30 and below. They match cloud-backup in data_extraction_rules.xml. -->
<full-backup-content>
    <exclude domain="file" path="projects" />
    <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
</full-backup-content>
