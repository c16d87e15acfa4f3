<!-- Android 9 to 11. See xml/data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="file" path="snapshots/" />
    <include domain="file" path="photos/" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
