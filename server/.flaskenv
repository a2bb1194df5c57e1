FLASK_APP=dev.wsgi
