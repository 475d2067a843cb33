<?xml version="1.0" encoding="utf-8"?>
<!-- From API 31, allowBackup="false" does not stop device transfer, which would copy
     the names of recent files without their grants. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="database" path="." />
        <exclude domain="file" path="." />
        <exclude domain="root" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
