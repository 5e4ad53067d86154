import { once } from "node:events";
import { type AddressInfo, createServer, type Socket } from "node:net";

export type TcpServer = {
  port: number;
  /** Refuses new connections and destroys the open ones. */
  stopListening: () => Promise<void>;
  /** Listens on the same port again. */
  resumeListening: () => Promise<void>;
};

/** Listens on an ephemeral loopback port. By default it accepts connections and never answers. */
export async function startTcpServer(handleSocket?: (socket: Socket) => void): Promise<TcpServer> {
  const sockets: Socket[] = [];
  const server = createServer((socket) => {
    sockets.push(socket);
    socket.on("error", () => socket.destroy());
    handleSocket?.(socket);
  });

  async function listenOnPort(port: number): Promise<void> {
    await once(server.listen(port, "127.0.0.1"), "listening");
  }
  await listenOnPort(0);
  const { port } = server.address() as AddressInfo;

  return {
    port,
    async stopListening() {
      for (const socket of sockets.splice(0)) socket.destroy();
      await once(server.close(), "close");
    },
    resumeListening: () => listenOnPort(port),
  };
}
