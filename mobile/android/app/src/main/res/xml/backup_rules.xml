<!-- Android 7 and 8, which can't tell a transfer from a backup. See data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="file" path="snapshots/" />
</full-backup-content>
