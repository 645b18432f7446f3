"""gunicorn loads this file from the working directory."""

wsgi_app = "sumtick.app:create_app()"

# Socket.IO keeps a connection's state in one process. Scale by running more instances.
workers = 1
# Each open WebSocket occupies one thread.
threads = 200

# Instances on one host would otherwise share one control socket path.
control_socket_disable = True
