from flask.cli import AppGroup

command = AppGroup("devices", help="Provision and revoke devices.")
