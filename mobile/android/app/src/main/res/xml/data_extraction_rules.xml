<!--
    Android 12 and later. Whatever is not included stays out: the keychain's data, which no other
    phone can decrypt, and the database, which the app rebuilds from a snapshot. Photos would pass
    the cloud's 25 MB quota, and Android would then back up nothing at all.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="snapshots/" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="snapshots/" />
        <include domain="file" path="photos/" />
    </device-transfer>
</data-extraction-rules>
